import type { Services } from '../../services/services';

export function startReminders(_services: Services): void {}
