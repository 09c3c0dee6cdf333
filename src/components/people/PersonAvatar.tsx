import type { ReactElement } from 'react';
import type { Person } from '../../contract/people';
import { useMediaUri } from '../../hooks/social/useMediaUri';
import { Avatar } from '../Avatar';

interface Props {
  person: Pick<Person, 'displayName' | 'photoUrl'>;
  size?: number;
}

export function PersonAvatar({ person, size }: Props): ReactElement {
  const photoUri = useMediaUri(person.photoUrl);
  return <Avatar name={person.displayName} photoUri={photoUri} size={size} />;
}
