import { useMemo } from 'react';
import { createMeasureText, type MeasureText } from '../i18n/measure-text';
import { useWording } from '../i18n/WordingProvider';
import { useUser } from '../services/session/use-session';

/** Writes measures in the units of whoever is signed in, patient or care team. */
export function useMeasureText(): MeasureText {
  const wording = useWording();
  const user = useUser();
  return useMemo(() => createMeasureText(wording, user), [wording, user]);
}
