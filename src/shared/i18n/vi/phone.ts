import type { phone as english } from '../en/phone'

export const phone: typeof english = {
  cameraRequest: 'Cho phép dùng camera để quét mã QR, hoặc nhập mã bên dưới.',
  allowCamera: 'Cho phép camera',
  cameraBlocked: 'Quyền camera đang tắt. Hãy bật trong Cài đặt, hoặc nhập mã bên dưới.',
  openSettings: 'Mở Cài đặt',
  cameraMissing: 'Thiết bị này không có camera. Hãy nhập mã bên dưới.',
  cameraFailed: 'Không mở được camera. Hãy thử lại, hoặc nhập mã bên dưới.',
  viewfinder: 'Khung ngắm camera',
  consent: 'Khi tiếp tục, bạn đồng ý với điều khoản và chính sách quyền riêng tư của chúng tôi.',
  signInToHost: 'Đăng nhập để mở phòng. Khách của bạn không cần tài khoản.',
  playlistsHint: 'Lưu những bài tủ của bạn',
  discardTitle: 'Thoát mà không lưu?',
  discardMessage: 'Nội dung bạn vừa nhập sẽ bị mất.',
  discard: 'Không lưu',
  clearSinger: 'Tôi tự hát',
  dragHint: 'Giữ và kéo để di chuyển bài hát'
}
