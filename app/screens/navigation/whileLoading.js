import { Suspense } from 'react';
import Loading from '../../components/Loading';

/** A navigator's `screenLayout`: on web, the office's screens are fetched when first opened. */
export default function whileLoading({ children }) {
  return <Suspense fallback={<Loading />}>{children}</Suspense>;
}
