from yt_dlp.extractor import tiktok


class LoopbackTikTokIE(tiktok.TikTokIE):
    """yt-dlp's own TikTok extractor, reading pages from 127.0.0.1 instead of tiktok.com."""

    IE_NAME = 'loopback_tiktok'
    _VALID_URL = r'http://127\.0\.0\.1:\d+/@(?P<user_id>\w+)/video/(?P<id>\d+)'

    def _real_extract(self, url):
        self._page_url = url
        return super()._real_extract(url)

    def _create_url(self, user_id, video_id):
        return self._page_url
