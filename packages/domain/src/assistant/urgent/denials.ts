import type { Message } from './message';
import type { Stretch } from './phrases';

const MOST_FILLERS = 6;
const LONGEST_LIST = 40;
const LONGEST_ITEM = 5;
const TOPIC_REACH = { before: 10, after: 4 };
const UNPRECEDENTED_REACH = 6;

/** `from`, and each later position that only filler words lead up to. */
export function pastFillers(message: Message, from: number): number[] {
  const positions = [from];
  for (let at = from; at < from + MOST_FILLERS && message.at(at, 'filler'); at++) {
    positions.push(at + 1);
  }
  return positions;
}

/**
 * Where each item starts in "no fever, chest pain or cough". Commas alone do not carry a denial on:
 * "no appetite, chest pain" reports the pain.
 */
function listedFrom(message: Message, first: number): number[] {
  const starts = [first];
  let denied = 1;
  for (let at = first; at < first + LONGEST_LIST; at++) {
    const word = message.words[at] ?? '.';
    const isOr = message.at(at, 'or');
    if (isOr || (word === ',' && at > first)) starts.push(at + 1);
    else if (word === '.' || word === ',' || at - (starts.at(-1) ?? first) >= LONGEST_ITEM) break;
    else if (message.at(at, 'newClause') || message.at(at, 'denial')) break;
    if (isOr) denied = starts.length;
  }
  return starts.slice(0, denied);
}

/** Returns a test for whether the message plainly denies a stretch. In doubt, it does not. */
export function denialTest(message: Message): (stretch: Stretch) => boolean {
  const deniedStarts = new Set(
    message
      .all('denial')
      .flatMap(({ end }) => listedFrom(message, end))
      .flatMap(start => pastFillers(message, start))
      .filter(start => !message.at(start, 'denial') && !message.at(start, 'newClause')),
  );
  return stretch =>
    (deniedStarts.has(stretch.start) ||
      pastFillers(message, stretch.end).some(at => message.at(at, 'deniedAfter'))) &&
    !message.near('unprecedented', stretch, UNPRECEDENTED_REACH);
}

/** Returns a test for whether an emergency is only talked about: "what is a stroke?" */
export function topicTest(message: Message): (name: Stretch) => boolean {
  const happening = new Set(
    message.all('happening').flatMap(({ end }) => pastFillers(message, end)),
  );
  return ({ start, end }) =>
    !happening.has(start) &&
    Boolean(
      message.seek('topic', start - 1, -1, TOPIC_REACH.before) ??
      message.seek('topicAfter', end, 1, TOPIC_REACH.after),
    );
}
