import type { ComponentProps } from 'react';

import { QueryScreen } from '../../../components/common/QueryScreen';
import { MediaScreen } from './MediaScreen';

/** A QueryScreen that is dark while it loads, so that no white frame precedes the picture. */
export function MediaQueryScreen<Data>(props: ComponentProps<typeof QueryScreen<Data>>) {
  const { data, error } = props.query;
  return data === undefined && error === null ? <MediaScreen /> : <QueryScreen {...props} />;
}
