import type { Services } from '../../services/services';

export function startHealthImport(_services: Services): void {}
