import { constants, getPriority, setPriority } from 'node:os';

import workerpool from 'workerpool';

let pipelinePromise;

// Dynamic imports let a missing native binary reach the parent as an error instead of a crash.
async function loadPipeline() {
  const { loadModels } = await import('./ocr/models.js');
  const { readCard } = await import('./read-card.js');
  return { models: await loadModels(), readCard };
}

function getPipeline() {
  pipelinePromise ??= loadPipeline();
  return pipelinePromise;
}

// A higher value is a lower priority, and an unprivileged process may not decrease it.
setPriority(Math.max(getPriority(), constants.priority.PRIORITY_BELOW_NORMAL));

workerpool.worker({
  async waitUntilReady() {
    await getPipeline();
  },
  async readCard(photoBuffer) {
    const { models, readCard } = await getPipeline();
    return readCard(models, photoBuffer);
  },
});
