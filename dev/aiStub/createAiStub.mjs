import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';
import { createAnswer } from './createAnswer.mjs';

const MODES = ['normal', 'delay', 'refusal', 'error', 'offline', 'healthy', 'threat'];
const DEFAULT_DELAY_MS = 8000;

// The dev panel calls /simulation from the browser preview's origin.
const CORS_HEADERS = { 'Access-Control-Allow-Origin': '*', 'Access-Control-Allow-Headers': 'Content-Type' };

function sendJson(response, status, body) {
  response.writeHead(status, { ...CORS_HEADERS, 'Content-Type': 'application/json' });
  response.end(JSON.stringify(body));
}

function sendCompletion(response, model, message) {
  sendJson(response, 200, {
    id: 'chatcmpl-stub',
    object: 'chat.completion',
    model,
    choices: [{ index: 0, finish_reason: 'stop', message: { role: 'assistant', ...message } }],
  });
}

/** An HTTP server that answers Chat Completions requests with fixed samples. */
export function createAiStub() {
  let defaultSimulation = { mode: 'normal' };
  const simulationsByText = new Map();

  function setSimulation({ mode, whenTextIncludes, delayMs = DEFAULT_DELAY_MS }) {
    if (!MODES.includes(mode)) throw new Error(`mode must be one of ${MODES.join(', ')}; got "${mode}".`);
    if (!whenTextIncludes) defaultSimulation = { mode, delayMs };
    else if (mode === 'normal') simulationsByText.delete(whenTextIncludes);
    else simulationsByText.set(whenTextIncludes, { mode, delayMs });
  }

  function findSimulation({ messages }) {
    const fields = JSON.parse(messages.findLast(({ role }) => role === 'user').content);
    const requestText = Object.values(fields).join('\n');
    return [...simulationsByText].find(([text]) => requestText.includes(text))?.[1] ?? defaultSimulation;
  }

  async function completeChat(body, response) {
    const { mode, delayMs } = findSimulation(body);
    if (mode === 'delay') await sleep(delayMs);

    if (mode === 'offline') {
      response.destroy();
    } else if (mode === 'error') {
      sendJson(response, 500, { error: { type: 'server_error', message: 'Simulated provider error.' } });
    } else if (mode === 'refusal') {
      sendCompletion(response, body.model, { content: null, refusal: 'Simulated refusal.' });
    } else {
      sendCompletion(response, body.model, { content: JSON.stringify(createAnswer(body, mode)) });
    }
  }

  async function routeRequest(request, response) {
    switch (`${request.method} ${request.url}`) {
      case 'POST /v1/chat/completions':
        return completeChat(await json(request), response);
      case 'POST /simulation':
        setSimulation(await json(request));
        return sendJson(response, 200, defaultSimulation);
      case 'GET /simulation':
      case 'OPTIONS /simulation':
        return sendJson(response, 200, defaultSimulation);
      default:
        return sendJson(response, 404, { error: { message: `No route ${request.method} ${request.url}.` } });
    }
  }

  return createServer((request, response) => {
    routeRequest(request, response).catch(({ message }) => {
      sendJson(response, 400, { error: { type: 'invalid_request_error', message } });
    });
  });
}
