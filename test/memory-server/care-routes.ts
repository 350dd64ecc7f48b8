import { randomInt } from 'node:crypto';
import {
  byTriage,
  careProblems,
  derivedId,
  effectiveRanges,
  LINK_CODE_LIFE,
  newId,
  newLinkCode,
  newNoteSchema,
  READING_TYPES,
  redeemSchema,
  safeRangeSchema,
  toIso,
  triageDigestOf,
  triageOf,
  type CareLink,
  type RosterItem,
} from '@daykeel/domain';
import { z } from 'zod';
import { notFound, Refusal } from '../../server/src/common/refusal';
import { invalidCode } from '../../server/src/links/link-codes';
import { requireSide, type Routes, type State } from './state';

function rosterItem(state: State, { patientId, patientName }: CareLink): RosterItem {
  const [log, now] = [state.logOf(patientId), state.clock.now()];
  const { all } = log.ledger();
  const taken = all('occurrence').filter(({ status }) => status === 'taken');
  const activity = [
    ...all('reading').map(r => r.takenAt),
    ...taken.map(dose => dose.actedAt ?? dose.scheduledAt),
  ];
  const records = {
    doses: log.doseSource(),
    ranges: effectiveRanges(all('safe_range')),
    series: READING_TYPES.map(log.series),
    lastActivityAt: activity.length > 0 ? Date.parse(activity.sort().at(-1)!) : null,
  };
  const triage = triageOf(triageDigestOf(records, now), now);
  return {
    ...triage,
    patientId,
    displayName: patientName,
    lastSyncAt: log.lastSyncAt,
    reviewed: false,
  };
}

export function careRoutes(state: State): Routes {
  const now = () => toIso(state.clock.now());
  const linksOf = ({ id }) =>
    state.links.filter(link => [link.patientId, link.memberId].includes(id));
  const notesOf = ({ id }) =>
    state.notes.filter(
      note =>
        note.patientId === id || (note.authorId === id && state.areLinked(note.patientId, id)),
    );

  return {
    'GET /links': ({ user }) => ({ items: linksOf(user) }),

    'POST /links/code'({ user }) {
      requireSide(user, 'patient');
      const expiresAt = toIso(state.clock.now() + LINK_CODE_LIFE);
      return state.linkCodes.set(user, { code: newLinkCode(randomInt), expiresAt }).get(user);
    },

    'POST /links/redeem'({ user, body }) {
      requireSide(user, 'member');
      const { code } = redeemSchema.parse(body);
      const [patient, issued] = [...state.linkCodes].find(([, one]) => one.code === code) ?? [];
      if (!patient || !issued) throw invalidCode(404);
      if (issued.used || issued.expiresAt <= now()) throw invalidCode(410);
      if (state.areLinked(patient.id, user.id)) {
        throw new Refusal(409, 'already_linked', careProblems.alreadyLinked);
      }
      issued.used = true;
      state.links.push({
        id: newId(),
        patientId: patient.id,
        patientName: patient.displayName,
        memberId: user.id,
        memberName: user.displayName,
        memberRole: user.role as CareLink['memberRole'],
        createdAt: now(),
        active: true,
        lastViewedAt: null,
        doseAlertsWanted: false,
        doseAlertsAllowed: true,
      });
      return state.links.at(-1);
    },

    'DELETE /links/:id'({ user, params }) {
      if (!linksOf(user).some(({ id }) => id === params.id)) throw notFound();
      state.links = state.links.filter(({ id }) => id !== params.id);
    },

    'GET /roster'({ user }) {
      requireSide(user, 'member');
      const items = linksOf(user).map(link => rosterItem(state, link));
      return { items: items.sort(byTriage), asOf: now() };
    },

    'PUT /patients/:id/ranges/:type'({ user, params, body }) {
      const log = state.logSeenBy(user, params.id);
      requireSide(user, 'member');
      const type = z.enum(READING_TYPES).parse(params.type);
      const record = {
        ...safeRangeSchema(type).parse(body),
        id: derivedId('safe_range', params.id, type),
        type,
        setBy: user.id,
        setByName: user.displayName,
        updatedAt: now(),
      };
      log.write([{ entity: 'safe_range', record }]);
      return { ...record, patientId: params.id };
    },

    'GET /notes': ({ user }) => ({ items: notesOf(user), nextCursor: null }),

    'POST /notes'({ user, body }) {
      requireSide(user, 'member');
      const { id = newId(), ...content } = newNoteSchema.parse(body);
      const link = linksOf(user).find(({ patientId }) => patientId === content.patientId);
      if (!link) throw notFound();
      if (!state.notes.some(note => note.id === id)) {
        const author = {
          authorId: user.id,
          authorName: link.memberName,
          authorRole: link.memberRole,
        };
        const { patientName } = link;
        state.notes.unshift({
          ...content,
          ...author,
          id,
          patientName,
          sentAt: now(),
          readAt: null,
        });
      }
      return notesOf(user).find(note => note.id === id);
    },

    'PUT /notes/:id/read'({ user, params }) {
      requireSide(user, 'patient');
      const note = notesOf(user).find(({ id }) => id === params.id);
      if (!note) throw notFound();
      note.readAt ??= now();
      return note;
    },
  };
}
