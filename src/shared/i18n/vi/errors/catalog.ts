import type { catalogErrors as english } from '../../en/errors/catalog'

export const catalogErrors: typeof english = {
  invalidSearchQuery: 'Hãy nhập từ {{min}} đến {{max}} ký tự để tìm',
  searchUnavailable: 'Hiện không thể tìm kiếm',
  invalidVideoLink: 'Liên kết này không dẫn đến video YouTube',
  videoNotFound: 'Video này ở chế độ riêng tư, đã bị xóa hoặc không tồn tại',
  videoNotEmbeddable: 'Chủ video này không cho phép phát bên ngoài YouTube',
  videoIsLive: 'Không thể thêm video đang hoặc sắp phát trực tiếp',
  videoAgeRestricted: 'Video này giới hạn độ tuổi và chỉ phát được trên YouTube',
  youtubeQuotaExceeded:
    'Hôm nay đã hết hạn mức của YouTube. Bạn vẫn có thể tìm các bài trong kho nhạc.',
  liveSearchLimitReached:
    'Hôm nay bạn đã dùng hết {{limit}} lượt tìm trên YouTube. Bạn vẫn có thể tìm các bài trong kho nhạc.'
}
