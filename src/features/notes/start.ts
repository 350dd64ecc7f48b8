import type { Services } from '../../services/services';

export function startPush(_services: Services): void {}
