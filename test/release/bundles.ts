import assert from 'node:assert/strict';
import { it } from 'node:test';
import { exportBundles, MAX_BYTECODE_SIZE_BYTES } from './exportBundles';

const { bundles, fontNames } = exportBundles();

for (const { platform, sourcePaths, sizeBytes } of bundles) {
  void it(`bundles nothing from dev/ or test/ for ${platform}`, () => {
    assert.ok(sourcePaths.includes('/src/App.tsx'));
    assert.deepEqual(
      sourcePaths.filter((sourcePath) => /^\/(dev|test)\/|react-native-web/.test(sourcePath)),
      [],
    );
  });

  void it(`keeps the ${platform} bytecode within 4.5 MB`, () => {
    assert.ok(sizeBytes <= MAX_BYTECODE_SIZE_BYTES, `sizeBytes is ${sizeBytes}`);
  });
}

void it('bundles only the fonts and the icon set in use', () => {
  assert.deepEqual(fontNames.sort(), [
    'Inter_400Regular',
    'Inter_600SemiBold',
    'Ionicons',
    'NotoSansJP_400Regular',
    'NotoSansJP_600SemiBold',
  ]);
});
