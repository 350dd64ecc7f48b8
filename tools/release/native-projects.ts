import assert from 'node:assert/strict';
import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { globSync } from 'tinyglobby';
import { dependencies } from '../../package.json';
import { OUTPUT, ROOT, run } from './workspace';

interface Autolinking {
  project: { android: { applicationId: string }; ios: { sourceDir: string } };
  dependencies: Record<string, { platforms: Record<'android' | 'ios', object | null> } | undefined>;
}

const NATIVE_SIGNS = { android: 'android/build.gradle*', ios: '*.podspec' };

/** Checks what can be checked of android/ and ios/ without either SDK. */
export function checkNativeProjects(): void {
  const linking = JSON.parse(run('npx', 'react-native', 'config')) as Autolinking;
  assert.equal(linking.project.android.applicationId, 'app.daykeel');

  for (const platform of ['android', 'ios'] as const) {
    const native = Object.keys(dependencies).filter(
      name =>
        name !== 'react-native' &&
        globSync(NATIVE_SIGNS[platform], { cwd: join(ROOT, 'node_modules', name) }).length > 0,
    );
    const unlinked = native.filter(name => !linking.dependencies[name]?.platforms[platform]);
    assert.deepEqual(unlinked, [], `Not autolinked on ${platform}`);

    const generated = join(OUTPUT, `codegen-${platform}`);
    run('npx', 'react-native', 'codegen', `--platform=${platform}`, `--outputPath=${generated}`);
    const headers = globSync('**/*.h', { cwd: generated });
    assert.ok(headers.length > 0, `Codegen wrote nothing for ${platform}`);
    console.log(
      `${platform}: ${native.length} libraries autolink, and codegen wrote ${headers.length} headers`,
    );
  }

  const { sourceDir } = linking.project.ios;
  const project = readFileSync(join(sourceDir, 'Daykeel.xcodeproj/project.pbxproj'), 'utf8');
  const paths = project.match(/(?<=path = "?)(Daykeel|\.\.)\/[^";]+/g) ?? [];
  assert.deepEqual(
    paths.filter(path => !existsSync(join(sourceDir, path))),
    [],
    'The iOS project names missing files',
  );
}
