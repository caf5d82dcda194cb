import { CASHIER_SWITCHES, hasPermission, isPractisingDoctor } from '@domain/permissions';
import { staffInput } from '@domain/staffInputs';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useUpdateStaff } from '@/api/staff';
import type { Staff } from '@/api/types';
import {
  Avatar,
  Banner,
  Button,
  Card,
  ErrorBanner,
  FormSwitchField,
  FormTextField,
  ListCard,
  ListRow,
  Screen,
  SectionHeader,
  SwitchField,
  useToast,
  useUnsavedChangesGuard,
  useZodForm,
} from '@/components/ui';

import { AccessFields } from './AccessFields';
import { DeactivationSheet } from './DeactivationSheet';
import { ROLE_TONES } from './roleTones';

interface StaffEditorProps {
  member: Staff;
  onDirtyChange?: (isDirty: boolean) => void;
}

export function StaffEditor({ member, onDirtyChange }: StaffEditorProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const toast = useToast();
  const updateStaff = useUpdateStaff(member.id);
  const [isDeactivating, setIsDeactivating] = useState(false);
  const { control, handleSubmit, reset, formState } = useZodForm(
    staffInput,
    staffInput.parse(member),
  );
  const role = useController({ control, name: 'role' }).field;
  const branchIds = useController({ control, name: 'branchIds' });
  const overrides = useController({ control, name: 'permissionOverrides' }).field;
  useUnsavedChangesGuard(formState.isDirty);
  useEffect(() => onDirtyChange?.(formState.isDirty), [onDirtyChange, formState.isDirty]);

  const save = handleSubmit((values) =>
    updateStaff.mutate(values, {
      onSuccess: () => {
        reset(values);
        toast.show(t('common.saved'));
      },
    }),
  );
  const staffParams = { staffId: member.id };

  return (
    <Screen
      title={t('staff.memberTitle')}
      width="form"
      footer={
        <>
          <ErrorBanner error={updateStaff.error} />
          <Button
            label={t('common.save')}
            disabled={!formState.isDirty}
            loading={updateStaff.isPending}
            onPress={save}
          />
        </>
      }
    >
      <ListCard>
        <ListRow
          leading={<Avatar name={member.name} size={52} tone={ROLE_TONES[member.role]} />}
          title={member.name}
          subtitle={member.email}
        />
        {isPractisingDoctor(member) && (
          <ListRow
            icon="cash-outline"
            tone="clinic"
            title={t('staff.fees')}
            subtitle={t('staff.feesHint')}
            onPress={() => navigation.navigate('DoctorFees', staffParams)}
          />
        )}
        {isPractisingDoctor(member) && (
          <ListRow
            icon="time-outline"
            tone="clinic"
            title={t('staff.slots')}
            subtitle={t('staff.slotsHint')}
            onPress={() => navigation.navigate('DoctorSlots', staffParams)}
          />
        )}
      </ListCard>
      {!member.active && (
        <Banner
          tone="warning"
          message={t('staff.deactivatedMessage')}
          action={{
            label: t('staff.reactivate'),
            onPress: () => updateStaff.mutate({ active: true }),
          }}
        />
      )}

      <FormTextField control={control} name="name" kind="name" label={t('common.name')} />
      <AccessFields
        role={role.value}
        branchIds={branchIds.field.value}
        branchError={branchIds.fieldState.error?.message}
        onRoleChange={role.onChange}
        onBranchesChange={branchIds.field.onChange}
      />
      {role.value === 'owner' && (
        <Card>
          <FormSwitchField
            control={control}
            name="practising"
            label={t('staff.practising')}
            hint={t('staff.practisingHint')}
          />
        </Card>
      )}
      {role.value === 'cashier' && (
        <>
          <SectionHeader title={t('staff.access')} />
          <ListCard>
            {CASHIER_SWITCHES.map((permission) => (
              <SwitchField
                key={permission}
                label={t(`staff.switches.${permission}`)}
                hint={t(`staff.switchHints.${permission}`)}
                value={hasPermission(
                  { role: 'cashier', permissionOverrides: overrides.value },
                  permission,
                )}
                onChange={(isOn) => overrides.onChange({ ...overrides.value, [permission]: isOn })}
              />
            ))}
          </ListCard>
        </>
      )}

      {member.active && (
        <Button
          variant="dangerGhost"
          icon="person-remove-outline"
          label={t('staff.deactivate')}
          onPress={() => setIsDeactivating(true)}
        />
      )}
      {isDeactivating && (
        <DeactivationSheet member={member} onClose={() => setIsDeactivating(false)} />
      )}
    </Screen>
  );
}
