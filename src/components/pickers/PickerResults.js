import { useWindowDimensions, View } from 'react-native';
import { Button, ListCard, QueryState, Stack, Text } from '../ui';

/** A sheet does not virtualize its rows, so a picker loads short pages and searches on the server. */
export const PICKER_PAGE_SIZE = 20;

// Keeps the sheet, and the search field at its top, from jumping as the results narrow.
const MIN_HEIGHT_RATIO = 0.7;

export function PickerResults({ query, items, emptyMessage, renderRow }) {
  const { height } = useWindowDimensions();
  return (
    <View style={{ minHeight: height * MIN_HEIGHT_RATIO }}>
      <Stack>
        <QueryState query={query}>
          {() =>
            items.length > 0 ? (
              <ListCard>{items.map(renderRow)}</ListCard>
            ) : (
              <Text color="secondary" align="center">
                {emptyMessage}
              </Text>
            )
          }
        </QueryState>
        {query.hasNextPage ? (
          <Button variant="secondary" label="Show more" onPress={() => query.fetchNextPage()} />
        ) : null}
      </Stack>
    </View>
  );
}
