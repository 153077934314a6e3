import type { email as english } from '../en/email'

export const email: typeof english = {
  subject: 'Đăng nhập Songround',
  instruction: 'Hãy mở liên kết này trên thiết bị mà bạn muốn đăng nhập bằng {{email}}.',
  button: 'Đăng nhập',
  expiry: 'Liên kết chỉ dùng được một lần và hết hạn sau {{minutes}} phút.',
  unrequested: 'Nếu bạn không yêu cầu, hãy bỏ qua email này.'
}
