import { Card } from '../../../components/common/Card';
import { IconBadge } from '../../../components/common/IconBadge';
import { TitleRow } from '../../../components/common/TitleRow';

export function BackupFileCard({ name, details }: { name: string; details: string }) {
  return (
    <Card>
      <TitleRow
        title={name}
        subtitle={details}
        leading={<IconBadge icon="folder-zip-outline" />}
        trailing={null}
      />
    </Card>
  );
}
