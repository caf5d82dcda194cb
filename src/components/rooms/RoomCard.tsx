import { getDatePart } from '@domain/dates';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PetAvatar } from '@/components/pets/PetAvatar';
import { Badge, Button, Card, Divider, IconTile, ListRow, Row, Stack, Text } from '@/components/ui';
import { useSession } from '@/contexts/SessionContext';
import { useFormat } from '@/i18n';
import { useRecord } from '@/sync/hooks';

import { useRoomDescription } from './useRoomDescription';
import type { RoomOccupancy } from './useRoomOccupancy';

interface OccupantRowProps {
  petId: string;
  subtitle: string;
  onPress: () => void;
}

function OccupantRow({ petId, subtitle, onPress }: OccupantRowProps): ReactElement {
  const { t } = useTranslation();
  const pet = useRecord('pet', petId);
  return (
    <ListRow
      title={pet?.name ?? t('bookings.unknownPet')}
      subtitle={subtitle}
      leading={<PetAvatar pet={pet} />}
      onPress={onPress}
    >
      {pet?.alerts ? <Badge tone="error" icon="warning-outline" label={pet.alerts} /> : null}
    </ListRow>
  );
}

function OccupancyBadge({ room, occupantCount, freePlaceCount }: RoomOccupancy): ReactElement {
  const { t } = useTranslation();
  if (occupantCount > 0) {
    const label = t('bookings.rooms.occupiedValue', { part: occupantCount, total: room.capacity });
    return (
      <Badge tone={occupantCount > room.capacity ? 'error' : 'hotel'} icon="paw" label={label} />
    );
  }
  if (freePlaceCount === 0) return <Badge tone="info" label={t('bookings.rooms.reserved')} />;
  return <Badge tone="success" label={t('bookings.rooms.free')} />;
}

export function RoomCard({ occupancy }: { occupancy: RoomOccupancy }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { can } = useSession();
  const describeRoom = useRoomDescription();
  const { room, guests, inpatients, occupantCount } = occupancy;
  const { id: roomId, name } = room;

  return (
    <Card grow gap="sm" aria-label={name}>
      <Row gap="md">
        <IconTile icon="bed-outline" tone={occupantCount > 0 ? 'hotel' : 'neutral'} />
        <Stack flex gap="none">
          <Row wrap gap="xs" justify="space-between">
            <Text variant="card" numberOfLines={2} style={{ flexShrink: 1 }}>
              {name}
            </Text>
            <OccupancyBadge {...occupancy} />
          </Row>
          <Text variant="caption" tone="muted">
            {describeRoom(room)}
          </Text>
        </Stack>
      </Row>
      {occupantCount > 0 && (
        <Stack gap="none">
          <Divider />
          {guests.map(({ id, petId, end }) => (
            <OccupantRow
              key={id}
              petId={petId}
              subtitle={t('bookings.rooms.until', {
                date: format.date(getDatePart(end), 'weekdayDayMonth'),
              })}
              onPress={() => navigation.navigate('BookingDetail', { bookingId: id })}
            />
          ))}
          {inpatients.map(({ id, petId }) => (
            <OccupantRow
              key={id}
              petId={petId}
              subtitle={t('bookings.inpatient')}
              onPress={() => navigation.navigate('Visit', { visitId: id })}
            />
          ))}
        </Stack>
      )}
      {can('manageBookings') && (
        <Row justify="flex-end" style={{ marginTop: 'auto' }}>
          {can('manageBusiness') && (
            <Button
              size="small"
              variant="ghost"
              label={t('common.edit')}
              aria-label={t('bookings.rooms.edit', { name })}
              onPress={() => navigation.navigate('RoomForm', { roomId })}
            />
          )}
          {!room.archived && (
            <Button
              size="small"
              variant="secondary"
              label={t('bookings.form.book')}
              aria-label={t('bookings.rooms.book', { name })}
              onPress={() => navigation.navigate('BookingForm', { type: 'hotel', roomId })}
            />
          )}
        </Row>
      )}
    </Card>
  );
}
