import { useMemo } from 'react';
import { useDispatch } from 'react-redux';
import { MINUTE } from '../../rules/time';
import { api } from '../store/api';
import { useClient } from './client';

const timeout = 30 * MINUTE;

export function useFileCalls() {
  const { request } = useClient();
  const dispatch = useDispatch();
  return useMemo(() => {
    const send = ({ kind, file, fields, dayFirst }, params, more) =>
      request({
        method: 'POST',
        url: `/import/${kind}`,
        params: { columns: fields?.map((field) => field || '-').join(), dayFirst, ...params },
        data: new Blob([file], { type: 'application/octet-stream' }),
        timeout,
        ...more,
      });
    return {
      preview: (job) => send(job, { preview: true }),
      /** The answer starts with a space for each percent that is saved. */
      importFile: (job, onProgress) =>
        send(
          job,
          { progress: true },
          { onDownloadProgress: ({ loaded }) => onProgress(Math.min(1, loaded / 100)) },
        ).finally(() => dispatch(api.util.invalidateTags(['business']))),
      exportFile: (name, params) =>
        request({ url: `/export/${name}.csv`, params, responseType: 'blob', timeout }),
    };
  }, [request, dispatch]);
}
