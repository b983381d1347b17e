import { useTranslation } from 'react-i18next';
import type { Thread, ThreadTarget } from '../../types/chats';
import { describeTarget, describeThread } from '../../utils/threads';
import { ScreenHeader } from '../common';

type ThreadHeaderProps = { thread: Thread | undefined; target: ThreadTarget | undefined };

export function ThreadHeader({ thread, target }: ThreadHeaderProps): React.JSX.Element {
  const { t } = useTranslation();
  const description = thread ? describeThread(thread) : target && describeTarget(target);
  return (
    <ScreenHeader
      title={description?.title ?? t('threads.title')}
      subtitle={description?.subtitle}
    />
  );
}
