import { BottomSheetModal } from '@gorhom/bottom-sheet';
import { act, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { Sheet } from '../../src/components/Sheet';
import { SheetHost } from '../../src/components/SheetHost';
import { createI18n } from '../../src/core/i18n/createI18n';

const i18n = createI18n('en');
const getModalProps = () => screen.UNSAFE_getByType(BottomSheetModal).props;

/** The library's `dismiss` only starts an animation here; a test ends it with `onDismiss`. */
function renderSheet() {
  const dismiss = jest.spyOn(BottomSheetModal.prototype, 'dismiss').mockImplementation(() => undefined);
  const onClose = jest.fn();
  const createTree = (isOpen) => (
    <I18nextProvider i18n={i18n}>
      <SheetHost>
        <Sheet isOpen={isOpen} title="Title" onClose={onClose} />
      </SheetHost>
    </I18nextProvider>
  );
  render(createTree(true));
  return { dismiss, onClose, setIsOpen: (isOpen) => screen.rerender(createTree(isOpen)) };
}

afterEach(() => jest.restoreAllMocks());

test('calls onClose once, when the dismissal animation starts', () => {
  const { onClose, setIsOpen } = renderSheet();
  const { onAnimate, onDismiss } = getModalProps();

  act(() => onAnimate(0, -1));
  expect(onClose).toHaveBeenCalledTimes(1);
  setIsOpen(false);
  act(() => onDismiss());

  expect(onClose).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Title')).toBeNull();
});

test('calls onClose for a dismissal that reports no animation', () => {
  const { onClose } = renderSheet();

  act(() => getModalProps().onDismiss());

  expect(onClose).toHaveBeenCalledTimes(1);
});

test('stays open when it is reopened during the dismissal animation', () => {
  const { onClose, setIsOpen } = renderSheet();
  const { onDismiss } = getModalProps();

  setIsOpen(false);
  setIsOpen(true);
  act(() => onDismiss());

  expect(onClose).not.toHaveBeenCalled();
  expect(screen.getByText('Title')).toBeOnTheScreen();
});

test('dismisses again when it opens after isOpen became false', () => {
  const { dismiss, setIsOpen } = renderSheet();

  setIsOpen(false);
  act(() => getModalProps().onChange(0));

  expect(dismiss).toHaveBeenCalledTimes(2);
});
