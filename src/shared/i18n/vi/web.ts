import type { web as english } from '../en/web'

export const web: typeof english = {
  consent: { introduction: 'Khi tiếp tục, bạn đồng ý với', conjunction: 'và' },
  room: 'Phòng',
  pairHint: 'Nhập mã đang hiện trên TV, hoặc quét mã QR bằng ứng dụng camera.',
  roomTabs: 'Các mục của phòng',
  crash: { title: 'Không tải được trang' },
  notFound: {
    title: 'Không tìm thấy trang',
    message: 'Liên kết này không tồn tại. Hãy hỏi chủ phòng mã phòng.',
    action: 'Vào phòng'
  },
  reorder: {
    label: 'Đổi thứ tự {{title}}',
    handle: 'nút kéo',
    instructions:
      'Nhấn phím cách để nhấc bài hát, phím mũi tên để di chuyển, rồi phím cách để thả. Nhấn Esc để hủy.',
    position: 'Vị trí {{position}} trên {{total}}',
    dropped: 'Đã thả',
    cancelled: 'Đã hủy di chuyển'
  }
}
