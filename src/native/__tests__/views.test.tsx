import './support/nativeModules';
import { act, render, screen, waitFor } from '@testing-library/react-native';
import { Image, Text } from 'react-native';
import PagerView from 'react-native-pager-view';
import Pdf from 'react-native-pdf';
import { NativePager } from '../views/NativePager';
import { NativePdfView } from '../views/NativePdfView';
import { NativeRemoteImage } from '../views/NativeRemoteImage';

const mockSetPage = jest.fn();
jest.mock('react-native-pager-view', () => ({ ref, children }) => {
  ref.current = { setPageWithoutAnimation: mockSetPage };
  return children;
});

describe('NativePager', () => {
  const onPageChange = jest.fn();
  const createPager = pageIndex => (
    <NativePager pageIndex={pageIndex} onPageChange={onPageChange}>
      {['Sat', 'Sun', 'Mon'].map(day => (
        <Text key={day}>{day}</Text>
      ))}
    </NativePager>
  );
  const emitPageSelected = position =>
    screen.UNSAFE_getByType(PagerView).props.onPageSelected({ nativeEvent: { position } });

  it('reports a swipe', () => {
    render(createPager(0));

    emitPageSelected(1);

    expect(onPageChange).toHaveBeenCalledWith(1);
  });

  it('does not set the page to which the user has swiped', () => {
    render(createPager(0));

    emitPageSelected(1);
    screen.rerender(createPager(1));

    expect(mockSetPage).not.toHaveBeenCalled();
  });

  it('moves to a new pageIndex without reporting it back', () => {
    render(createPager(0));

    screen.rerender(createPager(2));
    emitPageSelected(2);

    expect(mockSetPage).toHaveBeenCalledWith(2);
    expect(onPageChange).not.toHaveBeenCalled();
  });
});

describe('NativePdfView', () => {
  const onError = jest.fn();

  async function renderPdf() {
    render(<NativePdfView uri="file:///documents/Boarding%20pass.pdf" onError={onError} />);
    return waitFor(() => screen.UNSAFE_getByProps({ path: '/documents/Boarding pass.pdf' }));
  }

  it('does not trust all certificates', async () => {
    await renderPdf();

    expect(screen.UNSAFE_getByType(Pdf).props.trustAllCerts).toBe(false);
  });

  it('reports a file that the native view cannot load', async () => {
    const nativeView = await renderPdf();

    act(() =>
      nativeView.props.onChange({
        nativeEvent: { message: 'error|Password required or incorrect password.' },
      }),
    );

    expect(onError).toHaveBeenCalledTimes(1);
  });
});

describe('NativeRemoteImage', () => {
  it('passes the headers in an array source, as Android requires', () => {
    const [url, headers] = ['https://api.bitepin.test/files/1', { Authorization: 'Bearer token' }];

    render(<NativeRemoteImage url={url} headers={headers} resizeMode="cover" />);

    expect(screen.UNSAFE_getByType(Image).props.source).toEqual([{ uri: url, headers }]);
  });
});
