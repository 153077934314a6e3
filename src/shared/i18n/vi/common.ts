import type { common as english } from '../en/common'

export const common: typeof english = {
  appName: 'Songround',
  tagline: 'Mọi người chọn bài trên điện thoại. TV lần lượt phát từng bài.',
  back: 'Quay lại',
  cancel: 'Hủy',
  close: 'Đóng',
  dismiss: 'Ẩn',
  done: 'Xong',
  goHome: 'Về trang chủ',
  loading: 'Đang tải…',
  notNow: 'Để sau',
  premium: 'Premium',
  reconnecting: 'Đang kết nối lại…',
  remove: 'Xóa',
  retry: 'Thử lại',
  save: 'Lưu',
  upgrade: 'Nâng cấp',
  videoUnavailable: 'Video không khả dụng',
  you: 'Bạn',
  minutes: '{{minutes}} phút',
  hoursAndMinutes: '{{hours}} giờ {{minutes}} phút',
  home: {
    title: 'Trang chủ',
    welcome: 'Sẵn sàng hát chưa?',
    greeting: 'Chào {{name}}',
    createRoom: 'Tạo phòng',
    join: 'Tham gia',
    playlists: 'Danh sách phát',
    account: 'Tài khoản',
    recentRooms: 'Phòng gần đây',
    noRecentRooms: 'Hãy tạo hoặc tham gia một phòng, phòng đó sẽ hiện ở đây.',
    roomStates: {
      open: 'Đang mở',
      ended: 'Tổng kết'
    }
  },
  signIn: {
    title: 'Đăng nhập',
    description:
      'Đăng nhập để mở phòng và lưu danh sách phát. Chúng tôi gửi liên kết qua email, không cần mật khẩu.',
    emailLabel: 'Địa chỉ email',
    emailPlaceholder: 'ten@example.com',
    nameLabel: 'Tên của bạn (không bắt buộc)',
    guestNote: 'Bạn vẫn ở trong phòng và giữ nguyên các bài đã chọn.',
    sendLink: 'Gửi liên kết cho tôi',
    joinWithoutAccount: 'Tham gia không cần tài khoản',
    sentTitle: 'Hãy kiểm tra email',
    sentMessage:
      'Chúng tôi đã gửi liên kết đến {{email}}. Hãy mở trên thiết bị này trong vòng {{minutes}} phút.',
    resend: 'Gửi lại',
    resent: 'Đã gửi liên kết mới',
    editEmail: 'Dùng địa chỉ khác',
    confirmTitle: 'Hoàn tất đăng nhập',
    confirmDescription: 'Liên kết này chỉ dùng được một lần để đăng nhập trên thiết bị này.',
    confirm: 'Đăng nhập',
    requestNewLink: 'Nhận liên kết mới'
  }
}
