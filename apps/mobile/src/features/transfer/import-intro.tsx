import Download from 'lucide-react-native/icons/download';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Divider } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { EmptyState } from '../../ui/status-views';

const SOURCES = ['myFitnessPal', 'cronometer', 'ownExport', 'other'] as const;

export function ImportIntro(): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <EmptyState icon={Download} title={t('transfer.intro.title')} message={t('transfer.intro.message')} />
      <Card isList title={t('transfer.intro.sources')}>
        {SOURCES.map((source, index) => (
          <Fragment key={source}>
            {index > 0 && <Divider />}
            <ListRow title={t(`transfer.sources.${source}`)} subtitle={t(`transfer.intro.files.${source}`)} />
          </Fragment>
        ))}
      </Card>
    </>
  );
}
