/** Each method resolves to the response body, and throws unless the status is 2xx. */
export function createApiClient(apiUrl: string, token?: string) {
  /** Resolves for every status. `body` is sent as JSON unless it is a FormData. */
  async function sendRequest(
    method: string,
    path: string,
    body?: unknown,
    headers: Record<string, string> = {},
  ) {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(apiUrl + path, {
      method,
      headers: {
        ...(token && { Authorization: `Bearer ${token}` }),
        ...(isJson && { 'Content-Type': 'application/json' }),
        ...headers,
      },
      body: isJson ? JSON.stringify(body) : body,
    });
    const text = await response.text();
    return { status: response.status, body: text ? JSON.parse(text) : null };
  }

  function createMethod(method: string) {
    return async (
      path: string,
      body?: unknown,
      headers?: Record<string, string>,
    ) => {
      const response = await sendRequest(method, path, body, headers);
      if (response.status >= 300) {
        throw new Error(
          `${method} ${path} returned ${response.status}: ${JSON.stringify(response.body)}`,
        );
      }
      return response.body;
    };
  }

  return {
    sendRequest,
    get: createMethod('GET'),
    post: createMethod('POST'),
    put: createMethod('PUT'),
    patch: createMethod('PATCH'),
    delete: createMethod('DELETE'),
  };
}

export type ApiClient = ReturnType<typeof createApiClient>;
