import { ROLES, type Role } from '@domain/enums';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MultiSelectField, SelectField } from '@/components/ui';
import { useSession } from '@/contexts/SessionContext';

interface AccessFieldsProps {
  role: Role;
  branchIds: string[];
  branchError?: string;
  onRoleChange: (role: Role) => void;
  onBranchesChange: (branchIds: string[]) => void;
}

export function AccessFields({
  role,
  branchIds,
  branchError,
  onRoleChange,
  onBranchesChange,
}: AccessFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { branches } = useSession();
  const roleOptions = ROLES.map((value) => ({
    value,
    label: t(`common.roles.${value}`),
    description: t(`staff.roleDescriptions.${value}`),
  }));

  return (
    <>
      <SelectField
        label={t('staff.role')}
        hint={t(`staff.roleDescriptions.${role}`)}
        options={roleOptions}
        value={role}
        onChange={onRoleChange}
      />
      {role !== 'owner' && (
        <MultiSelectField
          label={t('staff.branches')}
          options={branches.map(({ id, name }) => ({ value: id, label: name }))}
          value={branchIds}
          error={branchError}
          onChange={onBranchesChange}
        />
      )}
    </>
  );
}
