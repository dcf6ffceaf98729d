import {FlashList} from '@shopify/flash-list';
import {useState} from 'react';
import {
  BackHeader,
  Divider,
  ErrorView,
  LoadingView,
  Screen,
  Sheet,
  useBottomInset,
} from '../../components/index.js';
import {useToday} from '../../services/today.js';
import {size} from '../../theme/index.js';
import {useProgress} from './queries.js';
import {SessionRow} from './SessionRow.js';

const PAGE_SIZE = 60;

export const SessionsScreen = () => {
  const today = useToday();
  const [limit, setLimit] = useState(PAGE_SIZE);
  const {
    data: sessions,
    error,
    isPending,
    refetch,
  } = useProgress('sessions', limit);
  const paddingBottom = size.gutter + useBottomInset();
  return (
    <Screen>
      <BackHeader title="Past sessions" twin="记录" />
      <Sheet>
        {isPending && <LoadingView />}
        {error && (
          <ErrorView
            title="Couldn't read your sessions"
            error={error}
            onRetry={refetch}
          />
        )}
        {sessions && (
          <FlashList
            tabIndex={0}
            data={sessions}
            renderItem={({item}) => <SessionRow session={item} today={today} />}
            ItemSeparatorComponent={Divider}
            contentContainerStyle={{padding: size.gutter, paddingBottom}}
            onEndReached={() => setLimit(sessions.length + PAGE_SIZE)}
          />
        )}
      </Sheet>
    </Screen>
  );
};
