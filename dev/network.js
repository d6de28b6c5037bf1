export const network = {
  subscribe(listener) {
    const notifyListener = () => listener(navigator.onLine);
    const timerId = setTimeout(notifyListener);
    window.addEventListener('online', notifyListener);
    window.addEventListener('offline', notifyListener);
    return () => {
      clearTimeout(timerId);
      window.removeEventListener('online', notifyListener);
      window.removeEventListener('offline', notifyListener);
    };
  },
};
