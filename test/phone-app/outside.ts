import * as perfectEar from '../grading/perfect-ear';
import { phoneLibraries } from '../platform/phone';
import { joinAudio, needs, quiet, recitation, writeAudio } from '../support';
import { serveMedia } from '../support/server';
import { tempFile } from '../support/temp';

export async function openOutside(os: 'android' | 'ios') {
  const { skip } = needs('fixtures', 'ffmpeg');
  const server = await serveMedia();
  return {
    ...phoneLibraries(os),
    ...server,
    skip,
    fetch,
    URL,
    joinAudio,
    quiet,
    recitation,
    perfectEar,
    tempFile,
    writeAudio,
  };
}

declare global {
  var outside: Awaited<ReturnType<typeof openOutside>>;
}
