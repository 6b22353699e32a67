import { execFile } from 'node:child_process';
import { mkdir, rm } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';

const SOURCE_DIRECTORY = path.resolve('dev/rooms');

const FINAL_QUALITY = { sizePx: 1080, reflectionSizePx: 540, radiosityCount: 100, antialiasThreshold: 0.05 };
const DRAFT_QUALITY = { sizePx: 360, reflectionSizePx: 180, radiosityCount: 12, antialiasThreshold: 0.3 };

// renderPass is RenderPass in common.inc. The mirror passes reuse the radiosity, so only their reflection differs.
const PASSES = [
  { name: 'light', renderPass: 0, isReflection: false, options: ['+RFO'] },
  { name: 'mask', renderPass: 1, isReflection: false, options: [] },
  { name: 'mirror', renderPass: 2, isReflection: true, options: ['+RFI'] },
  { name: 'mirrorBase', renderPass: 0, isReflection: true, options: ['+RFI'] },
  { name: 'mirrorMask', renderPass: 3, isReflection: true, options: [] },
];

function listArguments({ id, camera }, { name, renderPass, isReflection, options }, quality) {
  const sizePx = isReflection ? quality.reflectionSizePx : quality.sizePx;
  const declarations = {
    RenderPass: renderPass,
    RadiosityCount: quality.radiosityCount,
    CameraX: camera.position[0],
    CameraY: camera.position[1],
    CameraZ: camera.position[2],
    CameraYawDegrees: camera.yawDegrees,
    CameraFocalLength: camera.focalLength,
    CameraShiftY: camera.shiftY,
  };
  return [
    `+I"${SOURCE_DIRECTORY}/scenes/${id}.pov"`,
    `+L"${SOURCE_DIRECTORY}/include"`,
    ...[
      `+O${name}.png`,
      `+W${sizePx}`,
      `+H${sizePx}`,
      '+FN16',
      'File_Gamma=1',
      '-D',
      '-V',
      '+RFradiosity.cache',
    ],
    // Reflections are blurred later, so they need no antialiasing.
    ...(isReflection ? [] : [`+A${quality.antialiasThreshold}`, '+AM2', '+R2', '-J']),
    ...options,
    ...Object.entries(declarations).map(([identifier, value]) => `Declare=${identifier}=${value}`),
  ];
}

/** Renders scene with POV-Ray into dev/.cache. Returns the path of each linear 16-bit PNG by pass name. */
export async function renderPasses(scene, { isDraft, onProgress }) {
  const outputDirectory = path.resolve('dev/.cache/rooms', scene.id);
  await rm(outputDirectory, { recursive: true, force: true });
  await mkdir(outputDirectory, { recursive: true });
  for (const pass of PASSES) {
    onProgress(`Rendering the ${pass.name} pass`);
    const povrayArguments = listArguments(scene, pass, isDraft ? DRAFT_QUALITY : FINAL_QUALITY);
    await promisify(execFile)('povray', povrayArguments, { cwd: outputDirectory });
  }
  return Object.fromEntries(PASSES.map(({ name }) => [name, path.join(outputDirectory, `${name}.png`)]));
}
