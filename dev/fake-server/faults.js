const PORTAL_PAGE =
  '<!doctype html><title>Guest Wi-Fi</title><h1>Accept the terms to go online</h1>';

/** Lets the server handle the request, and gives its whole body to `deliver` in place of sending it. */
const withAnswer = (deliver) => (request, response, next) => {
  delete request.headers['accept-encoding'];
  const { write, end } = response;
  const chunks = [];
  response.write = (chunk) => {
    chunks.push(Buffer.from(chunk));
    return true;
  };
  response.end = (chunk) => {
    if (chunk) chunks.push(Buffer.from(chunk));
    Object.assign(response, { write, end });
    deliver(Buffer.concat(chunks), response);
    return response;
  };
  next();
};

const middleOf = (body) => Math.floor(body.length / 2);
const firstHalf = (body) => body.subarray(0, middleOf(body));

const FAULTS = {
  unavailable: (_request, response) => response.sendStatus(503),
  hang: (request) => request.resume(),
  portal: (_request, response) => response.send(PORTAL_PAGE),
  dropRequest: (_request, response) => response.destroy(),
  dropAnswer: withAnswer((_body, response) => response.destroy()),
  corrupt: withAnswer((body, response) => {
    body[middleOf(body)] ^= 0xff;
    response.end(body);
  }),
  cutShort: withAnswer((body, response) =>
    response.write(firstHalf(body), () => response.destroy()),
  ),
  stall: withAnswer((body, response) => response.write(firstHalf(body))),
};

function handlerOf(fault) {
  if (fault.status) return (_request, response) => response.status(fault.status).send(fault.body);
  if (!FAULTS[fault]) throw new Error(`No such fault: ${fault}`);
  return FAULTS[fault];
}

/**
 * Switches for a failing server or network. A rule is `{ path, method, fault, times, after }`:
 * `path` is a regular expression's source, and `after` lets that many requests through first.
 */
export function createFaults() {
  let rules = [];

  function setFaults(given) {
    rules = given.map(({ path = '', method, fault, times = Infinity, after = 0 }) => ({
      matches: (request) =>
        new RegExp(path).test(request.path) && (!method || method.toUpperCase() === request.method),
      handle: handlerOf(fault),
      times,
      after,
    }));
  }

  function middleware(request, response, next) {
    for (const rule of rules.filter(({ matches, times }) => times > 0 && matches(request))) {
      if (rule.after > 0) {
        rule.after -= 1;
        continue;
      }
      rule.times -= 1;
      rule.handle(request, response, next);
      return;
    }
    next();
  }

  return { setFaults, middleware };
}
