import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactNode } from 'react';
import { Banner, Button, Loading, Screen, TopBar } from '@/components/design-system';
import { useTexts } from '@/contexts/appearance';
import { reasonFor } from './wording';

type OpeningProps = { failure?: { error: unknown }; retry(): void; onBack(): void };

/** In the editor's place while its photo is read, or when that has failed. */
export function Opening({ failure, retry, onBack }: OpeningProps): ReactNode {
  const texts = useTexts();
  const { title, notOpened } = texts.photoEditor;
  return (
    <Screen header={<TopBar title={title} onBack={onBack} />}>
      {failure ? (
        <Banner
          spoken
          tone="danger"
          icon={ImageOff}
          message={`${notOpened} ${reasonFor(texts, failure.error)}`}
        >
          <Button label={texts.common.tryAgain} kind="secondary" onPress={retry} />
        </Banner>
      ) : (
        <Loading />
      )}
    </Screen>
  );
}
