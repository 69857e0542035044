import {useTranslation} from 'react-i18next';
import {FooterButton} from '../../assets/css/ShowEditor.styles';
import useRefusalText from '../../hooks/useRefusalText';
import Banner from '../Kit/Banner';
import Stack from '../Kit/Stack';
import Text from '../Kit/Text';

const SaveBar = ({buttons, saving, failure, uploading}) => {
  const {t} = useTranslation();
  const refusalText = useRefusalText();
  return (
    <>
      {failure && (
        <Banner
          tone="danger"
          title={t('selling.notSaved')}
          message={refusalText(failure)}
        />
      )}
      {saving && uploading && (
        <Text role="status" variant="caption" tone="muted" align="center">
          {t('selling.photos.waiting')}
        </Text>
      )}
      <Stack row wrap gap={2}>
        {buttons.filter(Boolean).map(({name, disabled, ...button}) => (
          <FooterButton
            key={name}
            loading={saving === name}
            disabled={disabled || Boolean(saving)}
            {...button}
          />
        ))}
      </Stack>
    </>
  );
};

export default SaveBar;
