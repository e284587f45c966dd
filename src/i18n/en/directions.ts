export const directions = {
  button: 'Directions',
  title: 'Directions to {{name}}',
  apps: {
    apple: 'Apple Maps',
    google: 'Google Maps',
    waze: 'Waze',
    citymapper: 'Citymapper',
    organic: 'Organic Maps',
    naver: 'Naver Map',
    kakao: 'KakaoMap',
    system: 'Default maps app',
    browser: 'Open in the browser',
  },
};
