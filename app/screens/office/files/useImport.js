import { useEffect, useRef, useState } from 'react';
import useAttempt from '../../../components/useAttempt';
import { useFileCalls } from '../../../services/files.service';

/**
 * The import of a `job`, `{kind, file, fields, dayFirst}`: its latest `preview`, the `progress` of
 * `run`, and then its `result`. Each preview sends the whole file, so they go one at a time, and a
 * job that was changed again meanwhile is passed over.
 */
export default function useImport(job) {
  const calls = useFileCalls();
  const [previewed, setPreviewed] = useState({});
  const [progress, setProgress] = useState(0);
  const [result, setResult] = useState(null);
  const lastPreview = useRef(Promise.resolve());

  useEffect(() => {
    let isCurrent = true;
    const read = () =>
      calls.preview(job).then(
        (preview) => isCurrent && setPreviewed({ job, preview }),
        (error) => isCurrent && setPreviewed({ job, error }),
      );
    lastPreview.current = lastPreview.current.then(() => isCurrent && read());
    return () => {
      isCurrent = false;
    };
  }, [calls, job]);

  const attempt = useAttempt(async () => {
    setProgress(0);
    setResult(await calls.importFile(job, setProgress));
  });

  return {
    ...attempt,
    preview: previewed.preview,
    previewError: previewed.error,
    isReading: previewed.job !== job,
    progress,
    result,
  };
}
