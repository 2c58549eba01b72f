import assert from 'node:assert/strict';
import { test } from 'node:test';
import { nativeMediaUrl } from './media-url';

test('a release takes only an HTTPS media address', () => {
  assert.equal(nativeMediaUrl('https://example.org/hifz/', { release: true }), 'https://example.org/hifz/');
  for (const address of [
    undefined,
    '',
    'http://example.org',
    'example.org',
    'https://',
    'https://example.org/?key=1',
  ]) {
    assert.throws(() => nativeMediaUrl(address, { release: true }), /EXPO_PUBLIC_MEDIA_URL/);
  }
});

test('a development build needs none', () => {
  assert.match(nativeMediaUrl(undefined, { release: false }), /^http:\/\/localhost:/);
});
