import { parse, v4, v5 } from 'uuid';

/** Stored records depend on this value: changing it would double every derived record. */
const NAMESPACE = parse('6f1d2c0e-8a57-4b1e-9c44-d3a7be5e0d19');

export const newId = (): string => v4();

/** The same id for the same parts on every device and on the server. */
export const derivedId = (...parts: (string | number)[]): string => v5(parts.join('|'), NAMESPACE);

const UUID_VERSION_AT = 14;

/** Derived ids are UUIDs of version 5. */
export const isDerivedId = (id: string): boolean => id[UUID_VERSION_AT] === '5';
