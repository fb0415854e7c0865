import { buildOpenEvent } from '../../../test/eventBuilders';
import { createTestServices } from '../../../test/testServices';
import { syncNotification } from '../notification';
import { stopEvent } from '../timer';

it('leaves no notification when a stop follows a post that is still pending', async () => {
  const services = await createTestServices({ events: [buildOpenEvent('11:00')] });
  services.device.setState({ permission: 'granted' });
  const { showNotification } = services.notifier;
  services.notifier.showNotification = async (notification) => {
    await new Promise((resolve) => setTimeout(resolve, 100));
    await showNotification(notification);
  };

  void syncNotification(services);
  await jest.advanceTimersByTimeAsync(50);
  await stopEvent(services, 'open');
  void syncNotification(services);
  await jest.advanceTimersByTimeAsync(100);

  expect(services.device.getState().notification).toBeNull();
});
