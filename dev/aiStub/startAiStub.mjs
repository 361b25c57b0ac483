import { createAiStub } from './createAiStub.mjs';

const [host, port] = process.argv.slice(2);

createAiStub().listen(Number(port), host, () => console.log(`AI stub listening on ${host}:${port}`));
