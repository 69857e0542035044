import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import useOpenPage from '../../hooks/useOpenPage';
import useRefusalText from '../../hooks/useRefusalText';
import {selectNotice} from '../../store/session';
import Banner from '../Kit/Banner';
import Button from '../Kit/Button';
import Stack from '../Kit/Stack';

/** Says why the user finds themselves back at Sign-in. */
const SessionNotice = () => {
  const {t} = useTranslation();
  const notice = useSelector(selectNotice);
  const refusalText = useRefusalText();
  const openPage = useOpenPage();

  switch (notice?.code) {
    case 'deleted':
      return <Banner tone="success" message={t('entry.deleted')} />;
    case 'unauthorized':
      return <Banner tone="brand" message={refusalText(notice)} />;
    case 'suspended':
      return (
        <Stack gap={1}>
          <Banner
            tone="danger"
            title={t('entry.suspended')}
            message={t('entry.suspendedFor', {reason: notice.reason})}
          />
          <Stack row wrap gap={0} justify="center">
            <Button
              small
              variant="ghost"
              label={t('entry.appeal')}
              onPress={() => openPage('terms')}
            />
            <Button
              small
              variant="ghost"
              label={t('me.delete.row')}
              onPress={() => openPage('delete-account')}
            />
          </Stack>
        </Stack>
      );
    default:
      return null;
  }
};

export default SessionNotice;
