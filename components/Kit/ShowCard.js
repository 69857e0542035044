import {groupDigits} from '@dallal/rules/money';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {Label} from '../../assets/css/Kit/Controls.styles';
import {
  Caption,
  Corners,
  Frame,
  Poster,
} from '../../assets/css/Kit/ShowCard.styles';
import useFormat from '../../hooks/useFormat';
import useOpenShow from '../../hooks/useOpenShow';
import useRunningLate from '../../hooks/useRunningLate';
import Avatar from './Avatar';
import Badge from './Badge';
import Icon from './Icon';
import Stack from './Stack';
import StatusPill from './StatusPill';
import Text from './Text';

const ShowCard = ({show}) => {
  const {t} = useTranslation();
  const format = useFormat();
  const openShow = useOpenShow();
  const late = useRunningLate(show);
  const live = show.status === 'live';
  const seller = format.name(show.seller);
  const time = late ? format.when(show.scheduledAt) : format.showTime(show);
  const state = live
    ? t('kit.liveWith', {count: show.viewerCount})
    : t(`kit.status.${late ? 'late' : show.status}`);

  return (
    <Frame
      flush
      label={t('kit.showCard', {title: show.title, seller, state, time})}
      onPress={() => openShow(show)}>
      <Poster url={show.posterUrl} />
      <Corners>
        <StatusPill glass status={show.status} scheduledAt={show.scheduledAt} />
        {live && (
          <Badge
            glass
            icon="eye"
            label={groupDigits(String(show.viewerCount))}
          />
        )}
      </Corners>
      <Caption>
        <Text variant="label" weight="semibold" numberOfLines={2}>
          {show.title}
        </Text>
        <Stack gap={1}>
          <Stack row gap={1.5}>
            <Avatar person={show.seller} size={22} />
            <Label variant="caption" weight="medium" numberOfLines={1}>
              {seller}
            </Label>
          </Stack>
          <Stack row gap={1}>
            {show.reminded && !live && (
              <Icon name="notifications" size={13} tone="brand" />
            )}
            <Label
              variant="caption"
              weight={live ? 'regular' : 'medium'}
              tone={live ? 'muted' : 'brand'}>
              {time}
            </Label>
          </Stack>
        </Stack>
      </Caption>
    </Frame>
  );
};

export default memo(ShowCard);
