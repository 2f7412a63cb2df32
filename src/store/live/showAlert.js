import {i18n} from '../../i18n';

/** Messages with one `id` replace each other, so the socket and a push give one alert. */
export function showAlert(services, message) {
  return services.alerts.show({
    ...message,
    channelName: i18n.t('network:alertChannel'),
  });
}
