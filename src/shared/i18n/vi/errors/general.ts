import type { generalErrors as english } from '../../en/errors/general'

export const generalErrors: typeof english = {
  invalidRequest: 'Yêu cầu có giá trị không hợp lệ ở "{{field}}"',
  requestTooLarge: 'Yêu cầu lớn hơn {{limit}} kB',
  notFound: 'Không tìm thấy',
  unauthorized: 'Phiên của bạn đã kết thúc. Hãy đăng nhập hoặc vào phòng lại.',
  signInRequired: 'Hãy đăng nhập để làm việc này',
  tooManyRequests: 'Quá nhiều yêu cầu (giới hạn {{limit}}). Thử lại sau {{retryAfterSec}} giây.',
  tooManyAttempts: 'Thử quá nhiều lần (giới hạn {{limit}}). Thử lại sau {{retryAfterSec}} giây.',
  serviceUnavailable: 'Máy chủ chưa thể xử lý lúc này. Hãy thử lại sau giây lát.',
  internalError: 'Đã xảy ra lỗi. Hãy thử lại.',
  offline: 'Không có kết nối. Hãy kiểm tra mạng rồi thử lại.',
  premiumRequired: 'Tính năng này cần Premium',
  invalidDisplayName: 'Nhập tên từ {{min}} đến {{max}} ký tự',
  invalidDeviceName: 'Nhập tên màn hình từ {{min}} đến {{max}} ký tự'
}
