import { describe } from 'node:test';
import { fakeAssistantModel } from '../fakes/assistant-model';
import { fakePhotoReader } from '../fakes/photo-reader';
import { useMemoryServer } from '../memory-server/memory-server';
import { useTestServer } from '../support/server';
import { accountContract } from './account';
import { careContract } from './care';
import { historyContract } from './history';
import { importsContract } from './imports';
import { lookUpsContract } from './look-ups';
import { outsideDosesContract } from './outside-doses';
import { outsideReadingsContract } from './outside-readings';
import { syncContract } from './sync';

const servers = {
  'the real server': () =>
    useTestServer({
      ports: { photoReader: fakePhotoReader, assistantModel: fakeAssistantModel() },
    }),
  'the in-memory server': useMemoryServer,
};

for (const [name, useServer] of Object.entries(servers)) {
  describe(name, () => {
    const server = useServer();
    accountContract(server);
    syncContract(server);
    importsContract(server);
    historyContract(server);
    careContract(server);
    lookUpsContract(server);
    outsideDosesContract(server);
    outsideReadingsContract(server);
  });
}
