import { HttpError } from './http';

/**
 * @typedef {'network' | 'lostResponse' | 'hang' | {status: number, code: string}} Fault
 *   `network` drops the connection before the route runs, `lostResponse` after it has run, and
 *   `hang` never answers. An object is an error response; its other fields go into the body.
 */

function matchesRoute(route, request) {
  if (route === '*') return true;
  const pattern = new RegExp(`^${route.replace(/:\w+/g, '[^/]+')}$`);
  return pattern.test(`${request.method} ${request.path}`);
}

export function createFaultInjector() {
  let faults = [];
  let isReachable = true;

  function takeFault(request) {
    if (!isReachable) return 'network';
    const index = faults.findIndex(({ route }) => matchesRoute(route, request));
    return index === -1 ? null : faults.splice(index, 1)[0].fault;
  }

  return {
    /**
     * @param {string} route Such as `POST /reports` or `GET /venues/:id`; `*` is any request.
     * @param {Fault} fault
     */
    failNext(route, fault) {
      faults.push({ route, fault });
    },

    clearFaults() {
      faults = [];
    },

    setReachable(value) {
      isReachable = value;
    },

    injectFault(request, response, next) {
      const fault = takeFault(request);
      if (fault === null) {
        next();
      } else if (fault === 'network') {
        request.socket.destroy();
      } else if (fault === 'lostResponse') {
        response.end = () => request.socket.destroy();
        next();
      } else if (fault !== 'hang') {
        const { status, code, ...extras } = fault;
        next(new HttpError(status, code, extras));
      }
    },
  };
}
