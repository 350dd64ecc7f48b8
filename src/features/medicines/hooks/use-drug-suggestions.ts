import { DAY } from '@daykeel/domain';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useServices } from '../../../services/services-context';
import { useAccount } from '../../../services/session/use-session';
import { storedValue } from '../../../services/stored-value';

export interface Drug {
  name: string;
  rxcui: string;
}

const SHORTEST_QUERY = 2;
const TYPING_PAUSE_MS = 120;
const DRUGS_KEPT = 200;

const recentDrugs = storedValue<Drug[]>('recent-drugs', []);

function useSettled(text: string): string {
  const [settled, setSettled] = useState(text);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(text), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [text]);
  return settled;
}

/** The server's suggestions for a name or, without an answer, those that it gave lately. */
export function useDrugSuggestions(typed: string): Drug[] {
  const { api } = useServices();
  const recent = recentDrugs(useAccount().store);
  const wanted = typed.trim().toLowerCase();
  const q = useSettled(wanted);

  const { data, isPaused } = useQuery({
    queryKey: ['drugs', q],
    enabled: q.length >= SHORTEST_QUERY,
    staleTime: DAY,
    retry: false,
    placeholderData: keepPreviousData,
    async queryFn({ signal }) {
      const { data: found } = await api.get<Drug[]>('/drugs', { params: { q }, signal });
      const older = recent
        .getState()
        .filter(({ rxcui }) => !found.some(drug => drug.rxcui === rxcui));
      recent.set([...found, ...older].slice(0, DRUGS_KEPT));
      return found;
    },
  });

  if (wanted.length < SHORTEST_QUERY) return [];
  if (data && !isPaused) return data;
  const words = wanted.split(/\s+/);
  return recent
    .getState()
    .filter(({ name }) => words.every(word => name.toLowerCase().includes(word)));
}
