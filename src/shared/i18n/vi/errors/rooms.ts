import type { roomErrors as english } from '../../en/errors/rooms'

export const roomErrors: typeof english = {
  invalidRoomName: 'Nhập tên phòng từ {{min}} đến {{max}} ký tự',
  invalidRoomPassword: 'Nhập mật khẩu từ {{min}} đến {{max}} ký tự',
  invalidPerPersonLimit: 'Chọn giới hạn từ {{min}} đến {{max}}',
  roomNotFound: 'Không tìm thấy phòng',
  roomLocked: 'Phòng đã khoá',
  wrongPassword: 'Sai mật khẩu',
  roomFull: 'Phòng đã đầy ({{limit}})',
  removedFromRoom: 'Bạn đã bị mời ra khỏi phòng này',
  notMember: 'Bạn không ở trong phòng này',
  roomEnded: 'Buổi hát này đã kết thúc',
  roomNotEnded: 'Buổi hát này chưa kết thúc',
  forbidden: 'Vai trò của bạn trong phòng không cho phép làm việc này',
  limitReached: 'Đã đạt giới hạn ({{limit}})',
  queueFull: 'Hàng chờ đã đầy ({{limit}})',
  entryNotFound: 'Bài hát đó không còn trong hàng chờ',
  memberNotFound: 'Người đó không còn trong phòng',
  ratingClosed: 'Đã hết thời gian chấm điểm bài này',
  ownSongRating: 'Bạn không thể tự chấm điểm bài của mình',
  pairingRequiresHost: 'Chỉ chủ phòng mới kết nối được TV',
  pairCodeNotFound: 'Không có TV nào hiện mã này. Hãy kiểm tra rồi thử lại.',
  pairCodeExpired: 'Mã này đã hết hạn hoặc đã được dùng. Hãy dùng mã đang hiện trên TV.',
  displayLimitReached: 'Đã đạt giới hạn màn hình ({{limit}})',
  displayNotFound: 'Màn hình đó không còn kết nối',
  displayOffline: 'Màn hình đó đang ngoại tuyến',
  displayBackgrounded: 'Bài hát sẽ phát tiếp khi chủ phòng quay lại Songround'
}
