import type { account as english } from '../en/account'

export const account: typeof english = {
  title: 'Tài khoản',
  guest: 'Khách trên thiết bị này',
  signedIn: 'Đã đăng nhập',
  signInPrompt: 'Hãy đăng nhập để mở phòng, lưu danh sách phát, quản lý hoặc xóa tài khoản.',
  displayName: 'Tên hiển thị',
  changeName: 'Đổi tên',
  nameSaved: 'Đã lưu tên',
  language: 'Ngôn ngữ',
  deviceLanguage: 'Theo thiết bị',
  about: 'Thông tin',
  privacy: 'Quyền riêng tư',
  terms: 'Điều khoản sử dụng',
  signOut: 'Đăng xuất',
  signedOut: 'Đã đăng xuất',
  confirmDeletion: 'Xóa',
  subscriptionWarning:
    'Gói đăng ký vẫn tự gia hạn cho đến khi bạn hủy trong App Store hoặc Google Play.',
  deletion: {
    label: 'Xóa tài khoản',
    title: 'Xóa tài khoản của bạn?',
    message:
      'Danh sách phát và lịch sử mua hàng sẽ bị xóa, các phòng bạn làm chủ sẽ kết thúc và tên bạn được gỡ khỏi các buổi hát trước. Không thể hoàn tác.',
    done: 'Đã xóa tài khoản'
  },
  guestDeletion: {
    label: 'Xóa dữ liệu khách',
    title: 'Xóa dữ liệu khách của bạn?',
    message:
      'Bạn sẽ rời các phòng, các bài đang chờ bị xóa và tên bạn được gỡ khỏi các buổi hát trước. Không thể hoàn tác.',
    done: 'Đã xóa dữ liệu khách'
  }
}
