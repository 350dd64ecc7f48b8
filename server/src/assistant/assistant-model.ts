import type { Settings } from '../settings';

export type AssistantModel = object;

export const createAssistantModel = (_settings: Settings): AssistantModel | null => null;
