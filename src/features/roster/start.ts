import type { Services } from '../../services/services';

export function startCareCache(_services: Services): void {}
