from yt_dlp.extractor.common import InfoExtractor


class LoopbackCarouselIE(InfoExtractor):
    """Returns a carousel as the Instagram extractor does: only the playlist has the caption."""

    IE_NAME = 'loopback_carousel'
    _VALID_URL = r'http://127\.0\.0\.1:\d+/carousel\?videoCount=(?P<id>\d+)'

    def _real_extract(self, url):
        video_count = int(self._match_id(url))
        entries = [
            {'id': str(index), 'title': f'Video {index}', 'url': url, 'ext': 'mp4'}
            for index in range(video_count)
        ]
        return self.playlist_result(entries, 'carousel', 'Post by chef', 'tacos in Portland')
