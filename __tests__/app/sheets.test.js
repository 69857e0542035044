import {
  fireEvent,
  render,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native';
import i18next from 'i18next';
import {createRef, useState} from 'react';
import {initReactI18next} from 'react-i18next';
import {Modal, Platform} from 'react-native';
import {SafeAreaInsetsContext} from 'react-native-safe-area-context';
import ActionSheet from '../../components/Kit/ActionSheet';
import Button from '../../components/Kit/Button';
import CrashGuard from '../../components/Kit/CrashGuard';
import Input from '../../components/Kit/Input';
import KitProvider from '../../components/Kit/KitProvider';
import PhotoViewer from '../../components/Kit/PhotoViewer';
import Sheet from '../../components/Kit/Sheet';
import Swiper from '../../components/Kit/Swiper';
import {ServicesContext} from '../../context/ServicesContext';
import ThemeRoot from '../../context/ThemeRoot';
import useConfirm from '../../hooks/useConfirm';
import useToast from '../../hooks/useToast';
import kit from '../../locales/en/kit.json';

const services = {
  serverUrl: 'http://127.0.0.1',
  display: {useTextScale: () => 1},
};

const wrapper = ({children}) => (
  <ServicesContext value={services}>
    <SafeAreaInsetsContext value={{top: 47, bottom: 34, left: 0, right: 0}}>
      <ThemeRoot appearance="light">
        <KitProvider>{children}</KitProvider>
      </ThemeRoot>
    </SafeAreaInsetsContext>
  </ServicesContext>
);

const Editor = ({onAnswer}) => {
  const toast = useToast();
  const confirm = useConfirm();
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button label="Edit" onPress={() => setOpen(true)} />
      <Sheet visible={open} title="Lot" onClose={() => setOpen(false)}>
        <Button label="Save" onPress={() => toast.success('Saved')} />
        <Button
          label="Delete"
          onPress={() =>
            confirm({title: 'Delete it?', confirmLabel: 'Yes'}).then(onAnswer)
          }
        />
      </Sheet>
    </>
  );
};

const press = name => fireEvent.press(screen.getByRole('button', {name}));
const modals = () => screen.UNSAFE_queryAllByType(Modal);

beforeAll(() =>
  i18next
    .use(initReactI18next)
    .init({lng: 'en', resources: {en: {translation: {kit}}}}),
);

test('a toast is drawn above an open sheet, and outlives it', () => {
  render(<Editor />, {wrapper});
  press('Edit');
  press('Save');
  expect(within(modals()[0]).getByText('Saved')).toBeOnTheScreen();

  press('Close');
  expect(modals()).toHaveLength(0);
  expect(screen.getByText('Saved')).toBeOnTheScreen();
});

test('a question opens from the sheet on top, in its modal on iOS, and going back declines it', async () => {
  const onAnswer = jest.fn();
  render(<Editor onAnswer={onAnswer} />, {wrapper});
  press('Edit');
  press('Delete');
  expect(within(modals()[0]).getByText('Delete it?')).toBeOnTheScreen();
  expect(modals()).toHaveLength(Platform.select({ios: 1, android: 2}));

  fireEvent(
    screen.getByText('Delete it?'),
    Platform.select({ios: 'accessibilityEscape', android: 'requestClose'}),
  );
  await waitFor(() => expect(onAnswer).toHaveBeenCalledWith(false));
  expect(screen.queryByText('Delete it?')).toBeNull();
  expect(modals()).toHaveLength(1);
});

test('a double tap cannot agree to the question that it opens', async () => {
  const onAnswer = jest.fn();
  render(<Editor onAnswer={onAnswer} />, {wrapper});
  ['Edit', 'Delete', 'Yes'].forEach(press);
  await screen.findByRole(
    'button',
    {name: 'Yes', disabled: false},
    {timeout: 20000},
  );
  expect(onAnswer).not.toHaveBeenCalled();

  press('Yes');
  await waitFor(() => expect(onAnswer).toHaveBeenCalledWith(true));
});

test('on iOS an action waits until its sheet has left the screen', () => {
  const gone = jest
    .spyOn(Modal.prototype, 'componentDidUpdate')
    .mockImplementation(() => {});
  const share = jest.fn();
  render(
    <ActionSheet
      visible
      title="Show"
      actions={[{label: 'Share', onPress: share}]}
      onClose={jest.fn()}
    />,
    {wrapper},
  );
  press('Share');
  expect(share).toHaveBeenCalledTimes(Platform.select({ios: 0, android: 1}));

  fireEvent(modals()[0], 'dismiss');
  expect(share).toHaveBeenCalledTimes(1);
  gone.mockRestore();
});

test("on Android a sheet's field takes the focus only once the sheet can have a keyboard", async () => {
  const input = createRef();
  render(
    <Sheet visible title="Your bid" onClose={jest.fn()}>
      <Input ref={input} autoFocus label="Amount" />
    </Sheet>,
    {wrapper},
  );
  expect(screen.getByLabelText('Amount')).toHaveProp(
    'autoFocus',
    Platform.OS === 'ios',
  );
  await waitFor(
    () =>
      expect(input.current.focus).toHaveBeenCalledTimes(
        Platform.select({ios: 0, android: 1}),
      ),
    {timeout: 20000},
  );
});

test('a screen that fails to draw offers Retry, which draws it again', () => {
  const logged = jest.spyOn(console, 'error').mockImplementation(() => {});
  let lot;
  const Fragile = () => <Button label={lot.title} />;
  render(
    <CrashGuard>
      <Fragile />
    </CrashGuard>,
    {wrapper},
  );
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();

  lot = {title: 'Omega'};
  press('Retry');
  expect(screen.getByText('Omega')).toBeOnTheScreen();
  logged.mockRestore();
});

test('the photo viewer loads only the photo in view and its neighbours', () => {
  const urls = ['a', 'b', 'c', 'd'].map(name => `/media/${name}.jpg`);
  render(
    <PhotoViewer urls={urls} index={0} label="Watch" onClose={jest.fn()} />,
    {wrapper},
  );
  fireEvent(screen.UNSAFE_getByType(Swiper).children[0], 'layout', {
    nativeEvent: {layout: {width: 390, height: 844}},
  });
  const loaded = () =>
    screen.getAllByRole('img', {includeHiddenElements: true});
  expect(loaded()).toHaveLength(2);

  press('Next photo');
  expect(screen.getByText('2 of 4')).toBeOnTheScreen();
  expect(loaded()).toHaveLength(3);
});
