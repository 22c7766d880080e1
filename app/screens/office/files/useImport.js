import { useEffect, useState } from 'react';
import useAttempt from '../../../components/useAttempt';
import { useFileCalls } from '../../../services/files.service';

/**
 * The import of a `job`, `{kind, file, fields, dayFirst}`: its latest `preview`, the `progress` of
 * `run`, and then its `result`. A new job is previewed at once.
 */
export default function useImport(job) {
  const calls = useFileCalls();
  const [previewed, setPreviewed] = useState({});
  const [progress, setProgress] = useState(0);
  const [result, setResult] = useState(null);

  useEffect(() => {
    let isCurrent = true;
    calls.preview(job).then(
      (preview) => isCurrent && setPreviewed({ job, preview }),
      (error) => isCurrent && setPreviewed({ job, error }),
    );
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
