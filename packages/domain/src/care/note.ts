import { z } from 'zod';
import { idSchema, requiredTextSchema } from '../common';
import type { MemberRole } from './care-link';

export const NOTE_KINDS = ['note', 'instruction'] as const;
export type NoteKind = (typeof NOTE_KINDS)[number];

export const NOTE_LIMITS = { title: 80, body: 2000 } as const;

export const noteContentSchema = z.object({
  kind: z.enum(NOTE_KINDS),
  title: requiredTextSchema(NOTE_LIMITS.title),
  body: requiredTextSchema(NOTE_LIMITS.body),
});
export type NoteContent = z.infer<typeof noteContentSchema>;

/** The sender chooses the id, so that sending again after a lost reply delivers one note. */
export const newNoteSchema = noteContentSchema.extend({
  id: idSchema.optional(),
  patientId: idSchema,
});
export type NewNote = z.infer<typeof newNoteSchema>;

export interface Note extends NoteContent {
  id: string;
  patientId: string;
  patientName: string;
  authorId: string;
  authorName: string;
  authorRole: MemberRole;
  sentAt: string;
  readAt: string | null;
}

/** Newest first. */
export interface NotePage {
  items: Note[];
  nextCursor: string | null;
}
