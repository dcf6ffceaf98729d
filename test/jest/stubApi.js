import axios, {AxiosError} from 'axios';

export const rejectWithNetworkError = () =>
  Promise.reject(new AxiosError('Network Error'));

/**
 * Replaces the HTTP adapter. `handlers` maps a path to a function that takes the
 * axios request config and returns `{status?, headers?, data?}`. Any other path
 * fails with a network error.
 */
export const stubApi = handlers => {
  const requests = [];
  axios.defaults.adapter = async request => {
    requests.push(request);
    const handleRequest = handlers[request.url] ?? rejectWithNetworkError;
    return {status: 200, headers: {}, ...(await handleRequest(request))};
  };

  const getRequestBodies = path =>
    requests
      .filter(request => request.url === path)
      .map(request => JSON.parse(request.data));
  return {getRequestBodies};
};
