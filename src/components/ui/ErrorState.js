import { EmptyState } from './EmptyState';

export function ErrorState({ title = 'This did not load', message, onRetry }) {
  const action = onRetry && { label: 'Try again', icon: 'refresh', onPress: onRetry };
  return <EmptyState illustration="cloud" title={title} message={message} action={action} />;
}
