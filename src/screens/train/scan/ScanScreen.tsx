import {
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { getOpenEnd } from '../../../archery/sessionProgress';
import { useSession } from '../../../hooks/useSession';
import { ScanFlow } from './ScanFlow';

export function ScanScreen({
  route,
}: StaticScreenProps<{ sessionId: string }>): ReactElement | null {
  const navigation = useNavigation();
  const session = useSession(route.params.sessionId);
  const openEnd = session && getOpenEnd(session);

  // Another device can finish or delete the session, or move it on to another face.
  const isClosed = openEnd === null;
  useEffect(() => {
    if (isClosed) navigation.goBack();
  }, [isClosed, navigation]);

  if (!session || !openEnd) return null;
  return (
    <ScanFlow key={openEnd.face.code} session={session} openEnd={openEnd} />
  );
}
