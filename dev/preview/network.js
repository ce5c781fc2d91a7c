export function createNetwork(apiUrl) {
  return {
    apiUrl,
    httpAdapter: 'xhr',
    openSocket: (url) => new WebSocket(url),

    subscribe(listener) {
      const notify = () => listener(navigator.onLine);
      const controller = new AbortController();
      window.addEventListener('online', notify, { signal: controller.signal });
      window.addEventListener('offline', notify, { signal: controller.signal });
      notify();
      return () => controller.abort();
    },
  };
}
